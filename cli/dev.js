// `npm run dev`: the app in a browser, on stand-ins.

import { start_dev_server } from '#dev/start-dev-server.js'

const { url } = await start_dev_server({ port: Number(process.env.PORT ?? 5173), database_url: process.env.DATABASE_URL })
console.log(`Flyleaf is running at ${url}`)
