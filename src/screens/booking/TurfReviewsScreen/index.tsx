import {Screen} from '../../../components/Screen/Screen';
export const TurfReviewsScreen = (): React.ReactElement => <Screen title="TurfReviews">{null}</Screen>;
