import {catalogRoutes} from '../../domain/api/catalog';
import {createService} from './api/createService';

export const catalogService = createService(catalogRoutes);
