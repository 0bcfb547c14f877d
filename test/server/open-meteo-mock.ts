import { fastify } from 'fastify';

const HOUR_SECONDS = 3600;

interface HourValues {
  tempF: number | null;
  rainChance: number | null;
}

/** What the mock forecasts for every hour, until a test replaces `getHourValues`. */
export const MOCK_WEATHER = { tempF: 71, rainChance: 20 };

/** Answers `GET /v1/forecast` in Open-Meteo's format, on a loopback port. */
export class OpenMeteoMock {
  /** The query of each request received. */
  requests: Record<string, string>[] = [];
  /** Index 0 is the current hour. */
  getHourValues: (hourIndex: number) => HourValues = () => MOCK_WEATHER;
  /** When set, is sent instead of a forecast. */
  failure?: { statusCode: number; body: string };

  private readonly app = fastify({ forceCloseConnections: true });

  /** Returns the value for FORECAST_URL. */
  startServer(): Promise<string> {
    this.app.get<{ Querystring: Record<string, string> }>('/v1/forecast', async ({ query }, reply) => {
      this.requests.push({ ...query });
      if (this.failure) return reply.code(this.failure.statusCode).send(this.failure.body);

      const currentHour = Math.floor(Date.now() / 1000 / HOUR_SECONDS);
      const hours = Array.from({ length: Number(query.forecast_hours) }, (_, index) =>
        this.getHourValues(index),
      );
      return {
        hourly: {
          time: hours.map((_, index) => (currentHour + index) * HOUR_SECONDS),
          temperature_2m: hours.map(({ tempF }) => tempF),
          precipitation_probability: hours.map(({ rainChance }) => rainChance),
        },
      };
    });
    return this.app.listen({ host: '127.0.0.1', port: 0 });
  }

  reset(): void {
    this.requests = [];
    this.getHourValues = () => MOCK_WEATHER;
    this.failure = undefined;
  }

  async stopServer(): Promise<void> {
    await this.app.close();
  }
}
