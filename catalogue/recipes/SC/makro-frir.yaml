title: {fr: Maquereau poêlé sauce créole, en: Fried mackerel in Creole sauce}
aliases: [pwason frir]
summary:
  fr: Le poisson le moins cher du marché, poêlé et couvert d’oignons, de poivron et de tomate.
  en: The cheapest fish in the market, pan-fried and covered with onions, sweet pepper and tomato.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 1
goes_with: [sc-satini-papay]
starch: {side: tz-wali-mweupe, dish: {fr: Maquereau poêlé sauce créole, en: Fried mackerel in Creole sauce}, alternatives: [st-fruta-pao-cozida]}
art: {vessel: plate, plating: beside, base: rice, sauce: onion red, toppings: [fish, pepper green]}
ingredients:
  - 4 mackerel | petits, vidés | small, gutted
  - 0.5 tsp black_pepper
  - 4 tbsp vegetable_oil
  - 2 onion | en anneaux | in rings
  - 1 green_pepper | en lanières | in strips
  - 3 tomato | concassées | chopped
  - 2 clove garlic | pilé | pounded
  - 10 g ginger | pilé | pounded
  - 2 sprig thyme
  - 300 g rice for_starch
  - salt
steps:
  - fr: Entaillez les maquereaux, frottez-les de sel et de poivre et poêlez-les 6 min par face dans l’huile, jusqu’à ce que la peau craque. Rangez-les dans un plat.
    en: Slash the mackerel, rub with salt and the black pepper and pan-fry in the oil for 6 min a side, until the skin crackles. Lay them in a dish.
  - fr: Pendant ce temps, couvrez le riz du double de son volume d’eau salée et cuisez-le 17 min à feu doux, casserole fermée.
    en: Meanwhile, cover the rice with double its volume of salted water and cook gently for 17 min with the pan closed.
    for_starch: true
  - fr: Videz la moitié de l’huile. Faites sauter les oignons et le poivron 4 min dans le reste, puis 8 min avec les tomates, l’ail, le gingembre et le thym.
    en: Pour off half the oil. Toss the onions and green pepper in the rest for 4 min, then for 8 min with the tomatoes, garlic, ginger and thyme.
  - fr: Salez cette sauce et étalez-la sur les poissons.
    en: Season this sauce and spread it over the fish.
  - fr: Servez avec le riz.
    en: Serve with the rice.
    for_starch: true
