title: {fr: Bœuf en sauce et ubugali, en: Beef stew with ubugali}
aliases: [ubugali n’inyama]
summary:
  fr: Bœuf bouilli, frit puis mijoté dans une sauce claire aux aubergines, le repas que l’on fait pour un visiteur.
  en: Beef boiled, fried and simmered in a thin sauce with garden eggs, the meal made for a visitor.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
frequency: sometimes
occasions: [christmas, easter]
keeps: 3
freezes: true
goes_with: [ke-terere]
starch: {side: rw-kawunga, dish: {fr: Bœuf en sauce, en: Beef stew}, alternatives: [rw-ubugali, tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball white, sauce: smooth rust, toppings: [meat, aubergine cream]}
ingredients:
  - 750 g beef_on_bone
  - 4 african_aubergine
  - 4 tomato
  - 1 onion
  - 2 sprig celery
  - 2 tbsp vegetable_oil
  - 340 g maize_flour for_starch
  - salt
steps:
  - fr: Faites bouillir le bœuf 1 h 10 dans de l’eau salée avec le céleri, et gardez le bouillon.
    en: Boil the beef for 1 h 10 in salted water with the celery, and keep the broth.
  - fr: Faites frire les morceaux 8 min dans l’huile avec l’oignon, puis ajoutez les tomates pelées et les aubergines en quartiers.
    en: Fry the pieces in the oil for 8 min with the onion, then add the skinned tomatoes and quartered aubergines.
  - fr: Couvrez de bouillon et laissez cuire 22 min.
    en: Cover with broth and cook for 22 min.
  - fr: Pendant ce temps, incorporez la farine de maïs à deux fois son volume d’eau bouillante et pressez les grumeaux contre la casserole pendant 15 min. Servez la sauce dans des bols autour de cette pâte.
    en: Meanwhile, stir the maize flour into twice its volume of boiling water and press out the lumps against the pan for 15 min. Serve the sauce in bowls around this ubugali.
    for_starch: true
