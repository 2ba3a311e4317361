import {ownerReportRoutes} from '../../domain/api/ownerReports';
import {createService} from './api/createService';

export const ownerReportService = createService(ownerReportRoutes);
