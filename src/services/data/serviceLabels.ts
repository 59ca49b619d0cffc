import type { ServiceStatus } from "./generatedApi";

export const SERVICE_LABELS: Record<ServiceStatus["name"], string> = {
  mysql: "MySQL",
  redis: "Redis",
  worker: "Background worker",
};
