import {searchRoutes} from '../../domain/api/search';
import {createService} from './api/createService';

export const searchService = createService(searchRoutes);
