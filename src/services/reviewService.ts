import {reviewRoutes} from '../../domain/api/reviews';
import {createService} from './api/createService';

export const reviewService = createService(reviewRoutes);
