import {createProductionDependencies} from '../functions/src/productionDependencies';
import {runProgram} from './runProgram';

runProgram(createProductionDependencies());
