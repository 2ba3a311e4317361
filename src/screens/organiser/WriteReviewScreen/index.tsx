import {Screen} from '../../../components/Screen/Screen';
export const WriteReviewScreen = (): React.ReactElement => <Screen title="WriteReview">{null}</Screen>;
