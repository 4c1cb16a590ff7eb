name: {fr: protéines de soja texturées, en: soya chunks}
aliases: [soya pieces, soja texturé, textured soya protein]
local_names: {MW: soya pieces, ZM: soya pieces}
unit: g
grams: {ml: 0.35, sachet: 90}
sold: {by: packet, size: 90}
families: [soy]
substitutes: [tofu, mushroom]
nutrients: {source: usda-sr:16117, kcal: 330, protein: 47.01, fat: 1.22, carbohydrate: 38.37, estimate: true}
