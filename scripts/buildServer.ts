import {buildServer} from './serverBundle';

buildServer('dist');
