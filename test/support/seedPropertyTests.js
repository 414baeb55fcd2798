import fc from 'fast-check';

fc.configureGlobal({ seed: 321, numRuns: 200 });
