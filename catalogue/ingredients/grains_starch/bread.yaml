name: {fr: pain, en: bread}
aliases: [crusty bread, pain de campagne, mie de pain, خبز, عيش]
unit: g
grams: {piece: 250, slice: 35}
sold: {by: piece}
components: [baguette, sliced_bread, bread_roll, round_bread]
starch: true
substitutes: [baguette, round_bread]
nutrients: {source: usda-sr:18029, kcal: 289, protein: 11.75, fat: 1.83, carbohydrate: 56.44, estimate: true}
