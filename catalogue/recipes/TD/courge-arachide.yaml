title: {fr: Courge aux arachides, en: Squash with peanuts}
summary:
  fr: Courge écrasée avec des arachides pilées, un accompagnement doux du sud du Tchad après les récoltes.
  en: Squash mashed with pounded peanuts, a mild side dish from southern Chad after the harvest.
type: side
servings: 4
minutes: 35
frequency: regional
keeps: 3
freezes: true
art: {vessel: calabash, plating: crown, base: mash orange, toppings: [peanut]}
ingredients:
  - 900 g pumpkin
  - 100 g roasted_peanuts
  - 1 tsp sugar
  - 200 ml water
  - salt
steps:
  - fr: Épluchez le potiron, coupez-le en cubes et étuvez-le 20 min avec l’eau et du sel.
    en: Peel and cube the pumpkin and stew it, covered, for 20 min with the water and salt.
  - fr: Concassez les arachides au mortier, moitié en poudre, moitié en éclats.
    en: Crush the peanuts in a mortar, half to powder and half to pieces.
  - fr: Écrasez le potiron avec la poudre et le sucre, faites sécher 5 min sur le feu et couvrez des éclats.
    en: Mash the pumpkin with the powder and sugar, dry over the heat for 5 min and top with the pieces.
