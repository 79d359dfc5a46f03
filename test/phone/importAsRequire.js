// Metro turns `import()` into a lazy require. Jest leaves it to Node, which refuses it inside a test.
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(path) {
      if (path.node.callee.type !== 'Import') return;
      const [source] = path.node.arguments;
      const load = template.expression.ast`require(${source})`;
      path.replaceWith(
        template.expression
          .ast`Promise.resolve().then(() => ${load}).then((m) => (m.__esModule ? m : { ...m, default: m }))`,
      );
    },
  },
});
