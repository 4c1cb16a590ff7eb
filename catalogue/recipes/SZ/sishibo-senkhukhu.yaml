title: {fr: Sishibo senkhukhu, en: Sishibo senkhukhu}
summary:
  fr: Ragoût de poulet à la tomate, servi avec des blettes hachées sur le liphalishi des cantines de marché.
  en: Chicken stewed with tomato, served with chopped chard on the liphalishi of market kitchens.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: everyday
keeps: 3
freezes: true
goes_with: [za-beetroot-salad]
starch: {side: za-stywe-pap, dish: {fr: Sishibo senkhukhu, en: Sishibo senkhukhu}, alternatives: [ci-riz-blanc, za-samp]}
art: {vessel: clay, plating: beside, base: ball white, sauce: smooth rust, toppings: [drumstick, leaves]}
ingredients:
  - 900 g chicken | en morceaux, avec l’os | in pieces, on the bone
  - 2 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 4 tomato | râpées | grated
  - 1 green_pepper | en dés | diced
  - 250 ml water
  - 300 g chard
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Saisissez le poulet salé et l’oignon 10 min dans l’huile.
    en: Sear the salted chicken and the onion in the oil for 10 min.
  - fr: "Couvrez des tomates, du poivron et de l’eau, et laissez mijoter 40 min : la viande doit se détacher toute seule."
    en: "Cover with the tomatoes, green pepper and water, and let it bubble for 40 min: the meat should come away by itself."
  - fr: Pendant ce temps, délayez la farine de maïs dans le double de son volume d’eau et remuez-la 25 min sur le feu, en un liphalishi ferme.
    en: Meanwhile, mix the maize flour with double its volume of water and stir it over the heat for 25 min, to a firm liphalishi.
    for_starch: true
  - fr: Hachez menu les blettes, faites-les tomber 6 min avec une louche de sauce et servez-les à côté.
    en: Chop the chard finely, wilt it for 6 min with a ladle of the gravy and serve it on the side.
