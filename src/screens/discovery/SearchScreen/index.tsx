import {Screen} from '../../../components/Screen/Screen';
export const SearchScreen = (): React.ReactElement => <Screen title="Search">{null}</Screen>;
