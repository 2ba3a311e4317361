import {splitRoutes} from '../../domain/api/splits';
import {createService} from './api/createService';

export const splitService = createService(splitRoutes);
