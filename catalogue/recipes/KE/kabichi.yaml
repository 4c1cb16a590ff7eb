title: {fr: Chou sauté et riz, en: Fried cabbage and rice}
aliases: [kabichi, kabeji]
summary:
  fr: Chou et carotte râpée à peine tombés à la poêle, le repas le plus rapide du marchand de légumes.
  en: Cabbage and grated carrot barely wilted in the pan, the quickest meal from the vegetable stall.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 2
starch: {side: tz-wali-mweupe, dish: {fr: Chou sauté, en: Fried cabbage}, alternatives: [ke-ugali, ke-chapati-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: leafy light_green, toppings: [cabbage, carrot]}
ingredients:
  - 320 g rice for_starch
  - 1 red_onion | émincé | sliced
  - 3 tbsp vegetable_oil
  - 1 tomato | en dés | diced
  - 700 g cabbage | en fins filaments | finely shredded
  - 2 carrot | râpées | grated
  - 3 tbsp fresh_coriander
  - salt
steps:
  - fr: Versez le riz dans le double de son volume d’eau bouillante salée et laissez-le cuire 16 min à couvert, sur feu doux.
    en: Tip the rice into double its volume of boiling salted water and cook it for 16 min, covered, on low heat.
    for_starch: true
  - fr: Faites brunir les bords de l’oignon dans l’huile, 4 min, puis ajoutez la tomate.
    en: Brown the edges of the onion in the oil for 4 min, then add the tomato.
  - fr: Faites-y sauter le chou et les carottes 6 min à feu vif, sans couvercle, pour qu’ils croquent encore.
    en: Toss the cabbage and carrots in it over high heat for 6 min, with no lid, so they keep some crunch.
  - fr: Salez seulement à la fin, pour que le chou ne rende pas d’eau, et ajoutez la coriandre.
    en: Salt only at the end, so that the cabbage does not weep, and add the coriander.
