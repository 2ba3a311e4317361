import {turfRoutes} from '../../domain/api/turfs';
import {createService} from './api/createService';

export const turfService = createService(turfRoutes);
