import { createThrowawayDatabase } from "../../dev/run/throwawayDatabase";

export const createTestDatabase = () => createThrowawayDatabase(process.env.TEST_DATABASE_TEMPLATE);
