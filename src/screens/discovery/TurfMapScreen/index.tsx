import {Screen} from '../../../components/Screen/Screen';
export const TurfMapScreen = (): React.ReactElement => <Screen title="TurfMap">{null}</Screen>;
