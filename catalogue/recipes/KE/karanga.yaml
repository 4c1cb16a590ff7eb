title: {fr: Karanga de bœuf, en: Beef karanga}
aliases: [Kenyan beef stew]
summary:
  fr: Ragoût clair de bœuf, de pommes de terre et de carottes, servi à midi dans les gargotes des petites villes.
  en: A thin stew of beef, potatoes and carrots, served at midday in small-town eating houses.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
frequency: everyday
keeps: 3
goes_with: [ke-terere]
starch: {side: ke-chapati-nature, dish: {fr: Karanga de bœuf, en: Beef karanga}, alternatives: [tz-wali-mweupe, ke-ugali]}
art: {vessel: enamel, plating: beside, base: chapati, sauce: chunky rust, toppings: [meat, potato, carrot]}
ingredients:
  - 500 g beef | en dés | diced
  - 2 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 3 tomato | hachées | chopped
  - 2 tsp curry_powder
  - 700 ml water
  - 3 potato | en quartiers | quartered
  - 2 carrot | en rondelles | sliced
  - 4 chapati for_starch
  - salt
steps:
  - fr: Chauffez le bœuf salé à couvert dans son propre jus 12 min, puis découvrez et laissez sécher.
    en: Heat the salted beef, covered, in its own juices for 12 min, then uncover and let it dry.
  - fr: Ajoutez l’huile et l’oignon, faites rissoler 5 min, puis écrasez-y les tomates avec le curry.
    en: Add the oil and onion, brown for 5 min, then crush in the tomatoes with the curry powder.
  - fr: Versez l’eau et laissez mijoter 40 min, puis 25 min encore avec les pommes de terre et les carottes.
    en: Add the water and simmer for 40 min, then 25 min more with the potatoes and carrots.
  - fr: Réchauffez les chapatis à la poêle et servez-les à tremper dans le jus.
    en: Warm the chapatis in a pan and serve them for dunking in the gravy.
    for_starch: true
