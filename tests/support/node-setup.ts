import { assertConsoleIsClean, installConsoleGuard } from './console-guard';

installConsoleGuard();

afterEach(assertConsoleIsClean);
