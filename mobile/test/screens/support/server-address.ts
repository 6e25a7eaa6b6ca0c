process.env.EXPO_PUBLIC_API_URL = process.env[`STAND_IN_${process.env.JEST_WORKER_ID}`];
