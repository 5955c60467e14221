import http from 'node:http';

function sendRange(response, content, [firstByte, lastByte]) {
  response.writeHead(206, {
    'Content-Length': lastByte - firstByte + 1,
    'Content-Range': `bytes ${firstByte}-${lastByte}/${content.length}`,
  });
  return content.subarray(firstByte, lastByte + 1);
}

const RESPONDERS = {
  serve: (response, content, range) => response.end(sendRange(response, content, range)),
  drop: (response, content, range) =>
    response.write(sendRange(response, content, range).subarray(0, 1000), () => response.destroy()),
  stall: (response, content, range) =>
    response.write(sendRange(response, content, range).subarray(0, 1000)),
  ignoreRange: (response, content) => response.end(content),
  captivePortal: (response) => response.end('<html>Sign in to this network</html>'),
  unavailable: (response) => response.writeHead(503).end(),
};

/** Serves `content` on a loopback port. `getBehavior(offset)` names an entry of `RESPONDERS`. */
export async function startModelServer(content) {
  const modelServer = { content, requestedOffsets: [], getBehavior: () => 'serve' };
  const server = http.createServer((request, response) => {
    const range = request.headers.range.match(/\d+/g).map(Number);
    modelServer.requestedOffsets.push(range[0]);
    RESPONDERS[modelServer.getBehavior(range[0])](response, modelServer.content, range);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  modelServer.url = `http://127.0.0.1:${server.address().port}/model.tflite`;
  modelServer.stop = () => {
    server.closeAllConnections();
    return new Promise((resolve) => server.close(resolve));
  };
  return modelServer;
}
