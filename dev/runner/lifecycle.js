import { SetupError } from './checkPrerequisites.js';

const cleanupTasks = [];
let isShuttingDown = false;

export function registerCleanup(task) {
    cleanupTasks.push(task);
}

/** Runs the cleanup tasks in reverse order of registration, then exits with `exitCode`. */
export async function shutDown(exitCode) {
    if (isShuttingDown) return;
    isShuttingDown = true;
    for (const task of cleanupTasks.reverse()) await task();
    process.exit(exitCode);
}

function abortWithError(error) {
    if (isShuttingDown) return;
    console.error(error instanceof SetupError ? error.message : (error.shortMessage ?? error));
    shutDown(1);
}

/** Runs `main`, and stops every registered service on an error or a termination signal. */
export function runWithCleanup(main) {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => shutDown(130));
    main().catch(abortWithError);
}

/** Ties a long-running execa `subprocess` to the runner: either one exiting stops the other. */
export function superviseProcess(subprocess, exitMessage) {
    subprocess.then(() => abortWithError(new SetupError(exitMessage)));
    registerCleanup(async () => {
        subprocess.kill('SIGINT');
        await subprocess;
    });
}
