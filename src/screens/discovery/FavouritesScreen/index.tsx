import {Screen} from '../../../components/Screen/Screen';
export const FavouritesScreen = (): React.ReactElement => <Screen title="Favourites">{null}</Screen>;
