export const FREE_WEIGHTS = ['barbell', 'dumbbells', 'kettlebell'];
export const MACHINES = ['rower', 'bike', 'ski erg'];
export const BODYWEIGHT_APPARATUS = ['pull-up bar', 'box', 'jump rope'];
