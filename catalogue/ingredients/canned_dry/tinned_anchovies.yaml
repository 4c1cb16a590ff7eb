name: {fr: anchois à l’huile, en: tinned anchovies}
aliases: [anchois, anchovies, filets d’anchois, anchovy fillets]
unit: g
grams: {piece: 4, tin: 45}
sold: {by: tin}
contains: [fish]
families: [anchovy]
substitutes: [tinned_sardines, capers]
nutrients: {source: usda-sr:15002, kcal: 210, protein: 28.89, fat: 9.71, carbohydrate: 0}
