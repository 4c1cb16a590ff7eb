name: {fr: biscuits secs, en: plain biscuits}
aliases: [petits-beurre, biscuits Marie, Marie biscuits, tea biscuits]
unit: g
grams: {piece: 7}
sold: {by: packet, size: 200}
families: [soy]
components: [wheat_flour, butter, egg, sugar]
substitutes: [breadcrumbs]
nutrients: {source: usda-sr:18150, kcal: 446, protein: 6.9, fat: 13.8, carbohydrate: 74.1}
