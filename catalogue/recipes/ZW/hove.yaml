title: {fr: Tilapia frit du Kariba, en: Fried Kariba bream}
aliases: [hove, sadza nehove]
summary:
  fr: Tilapia entier frit au poivre et au citron, avec une sauce tomate et le sadza.
  en: Whole tilapia fried with pepper and lemon, with a tomato gravy and sadza.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: sometimes
keeps: 1
goes_with: [zw-muriwo]
starch: {side: zw-sadza, dish: {fr: Tilapia frit du Kariba, en: Fried Kariba bream}, alternatives: [tz-wali-mweupe]}
art: {vessel: enamel, plating: beside, base: ball, sauce: chunky red, toppings: [fish, lime yellow]}
ingredients:
  - 1.2 kg tilapia | petits, écaillés et vidés | small, scaled and gutted
  - 1 lemon
  - 1 tsp black_pepper
  - 1 tsp salt
  - 6 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 4 tomato | hachées | chopped
  - 1.1 l water for_starch | pour le sadza | for the sadza
  - 320 g maize_flour for_starch
steps:
  - fr: Incisez les tilapias de trois traits par côté et frottez-les de jus de citron, de poivre et des trois quarts du sel. Épongez-les après 10 min.
    en: Cut three slits in each side of the tilapia and rub with the lemon juice, black pepper and three quarters of the salt. Blot them after 10 min.
  - fr: Faites-les frire dans l’huile 7 min par face, sans les déplacer, jusqu’à ce que les nageoires cassent. Égouttez-les.
    en: Fry them in the oil for 7 min a side, without shifting them, until the fins snap. Drain.
  - fr: Pendant ce temps, délayez un tiers de la farine de maïs dans l’eau froide et laissez mijoter 15 min en remuant. Ajoutez le reste en écrasant le sadza contre la marmite, puis couvrez 5 min à feu très doux.
    en: Meanwhile, mix a third of the maize flour into the cold water and simmer for 15 min, stirring. Add the rest, mashing the sadza against the pot, then cover for 5 min over very low heat.
    for_starch: true
  - fr: Dans une cuillerée de la même huile, réduisez 10 min l’oignon et les tomates avec le reste du sel, et servez sous les poissons.
    en: In a spoonful of the same oil, reduce the onion and tomatoes with the remaining salt for 10 min, and serve under the fish.
