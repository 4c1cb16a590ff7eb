name: {fr: fèves en conserve, en: tinned fava beans}
aliases: [canned fava beans, tinned broad beans, foul en conserve, فول معلب]
unit: tin
grams: {tin: 400}
sold: {by: tin}
families: [broad_bean, bean, pulse]
starch: true
substitutes: [dried_broad_beans, tinned_kidney_beans]
nutrients: {source: usda-sr:16054, kcal: 71, protein: 5.47, fat: 0.22, carbohydrate: 12.41}
