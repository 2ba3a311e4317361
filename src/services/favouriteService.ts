import {favouriteRoutes} from '../../domain/api/favourites';
import {createService} from './api/createService';

export const favouriteService = createService(favouriteRoutes);
