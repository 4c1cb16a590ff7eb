title: {fr: Chinchard frit et funge, en: Fried horse mackerel with funge}
aliases: [carapau frito, funge com peixe frito]
summary:
  fr: Chinchard poêlé et sauce tomate à l’oignon, le déjeuner le plus courant des familles de Luanda.
  en: Pan-fried horse mackerel with tomato and onion sauce, the commonest family lunch in Luanda.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 1
starch: {side: ao-funge, dish: {fr: Chinchard frit sauce tomate, en: Fried horse mackerel in tomato sauce}, alternatives: [ao-pirao, ci-riz-blanc]}
art: {vessel: enamel, plating: beside, base: mash grey, sauce: onion red, toppings: [fish]}
ingredients:
  - 3 mackerel | chinchards vidés, coupés en deux | horse mackerel, gutted and halved
  - 4 clove garlic | écrasé | crushed
  - 1 lemon
  - 5 tbsp vegetable_oil
  - 2 onion | émincés | sliced
  - 5 tomato | concassées | chopped
  - 1 bird_chilli optional | jindungo | jindungo
  - 200 ml water
  - 300 g cassava_flour for_starch
  - salt
steps:
  - fr: Frottez les maquereaux d’ail, de sel et de jus de citron. Au bout de 10 min, séchez-les.
    en: Rub the mackerel with the garlic, salt and lemon juice. After 10 min, dry them.
  - fr: Poêlez-les 5 min par face dans l’huile, jusqu’à ce qu’ils soient bien bruns, et posez-les sur un plat.
    en: Pan-fry in the oil for 5 min a side, until deep brown, and set them on a dish.
  - fr: Dans cette huile, faites fondre les oignons, les tomates et le piment avec l’eau et du sel, 14 min. Versez autour du poisson.
    en: In that oil, cook down the onions, tomatoes and chilli with the water and salt for 14 min. Pour round the fish.
  - fr: Pendant ce temps, battez la farine de manioc 10 min dans deux fois son volume d’eau bouillante, jusqu’à ce que le funge brille.
    en: Meanwhile, beat the cassava flour for 10 min in twice its volume of boiling water, until the funge shines.
    for_starch: true
