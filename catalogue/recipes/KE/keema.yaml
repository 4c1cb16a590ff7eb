title: {fr: Keema et chapatis, en: Keema with chapatis}
aliases: [kima, nyama ya kusaga]
summary:
  fr: Bœuf haché aux épices et aux petits pois, un dîner de semaine avec des chapatis achetés sur le chemin du retour.
  en: Spiced minced beef with peas, a weeknight dinner with chapatis bought on the way home.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: sometimes
keeps: 3
freezes: true
starch: {side: ke-chapati-nature, dish: {fr: Keema, en: Keema}, alternatives: [tz-wali-mweupe]}
art: {vessel: plate, plating: beside, base: chapati, sauce: minced brown, toppings: [peas, chilli green], finish: herbs}
ingredients:
  - 450 g minced_beef
  - 1 red_onion
  - 3 clove garlic
  - 15 g ginger
  - 3 tomato
  - 150 g peas | surgelés | frozen
  - 2 tsp garam_masala
  - 0.5 tsp turmeric
  - 1 tbsp vegetable_oil
  - 0.5 bunch fresh_coriander
  - 4 chapati for_starch | déjà cuits | ready-made
  - salt
steps:
  - fr: Hachez l’oignon rouge et faites-le brunir 8 min à feu vif dans l’huile avec le bœuf haché, en égrenant la viande.
    en: Chop the red onion and brown it in the oil with the minced beef for 8 min over high heat, breaking up the lumps.
  - fr: Pendant ce temps, râpez l’ail, le gingembre et les tomates.
    en: Meanwhile, grate the garlic, ginger and tomatoes.
  - fr: Ajoutez-les à la viande avec le garam masala, le curcuma, les petits pois et du sel. Laissez mijoter 14 min à demi couvert, jusqu’à ce que le jus soit presque absorbé. Parsemez de coriandre ciselée.
    en: Add them to the meat with the garam masala, turmeric, peas and salt. Simmer half covered for 14 min, until the juices are nearly absorbed. Scatter with the chopped coriander.
  - fr: Pendant ce temps, assouplissez les chapatis dans une poêle sèche.
    en: Meanwhile, soften the chapatis in a dry pan.
    for_starch: true
