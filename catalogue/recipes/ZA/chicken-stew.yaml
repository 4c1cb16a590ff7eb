title: {fr: Ragoût de poulet et pap, en: Chicken stew and pap}
summary:
  fr: Morceaux de poulet, pommes de terre et carottes dans une sauce au curry doux, le dîner de semaine le plus courant.
  en: Chicken pieces, potatoes and carrots in a mild curry gravy, the commonest weeknight supper.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
keeps: 3
goes_with: [za-beetroot-salad]
starch: {side: za-stywe-pap, dish: {fr: Ragoût de poulet, en: Chicken stew}, alternatives: [ci-riz-blanc, za-uphuthu, za-samp, za-ujeqe]}
art: {vessel: plate, plating: beside, base: mash white, sauce: chunky rust, toppings: [drumstick, potato, carrot]}
ingredients:
  - 900 g chicken | en morceaux | in pieces
  - 1 onion | haché | chopped
  - 0.5 green_pepper | en dés | diced
  - 2 tsp curry_powder | doux | mild
  - 2 tomato | râpées | grated
  - 2 potato | en quartiers | quartered
  - 2 carrot | en rondelles | sliced
  - 1 stock_cube
  - 1 tbsp vegetable_oil
  - 350 ml water
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Faites rissoler le poulet 10 min dans l’huile, côté peau d’abord. Ajoutez l’oignon, le poivron et le curry pour 4 min.
    en: Brown the chicken in the oil for 10 min, skin side first. Add the onion, green pepper and curry powder for 4 min.
  - fr: Ajoutez les tomates, les pommes de terre, les carottes, le cube et l’eau. Couvrez et laissez mijoter 30 min, jusqu’à ce que la chair quitte l’os.
    en: Add the tomatoes, potatoes, carrots, stock cube and water. Cover and simmer for 30 min, until the flesh leaves the bone.
  - fr: Pendant ce temps, battez la farine de maïs dans le double de son volume d’eau bouillante salée ; ce pap cuit 25 min à couvert, à feu doux.
    en: Meanwhile, beat the maize flour into double its volume of salted boiling water; this pap takes 25 min, covered, on low heat.
    for_starch: true
  - fr: Écrasez quelques morceaux de pomme de terre pour épaissir la sauce et salez.
    en: Squash a few pieces of potato to thicken the gravy and season.
