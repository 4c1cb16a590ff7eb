title: {fr: Tô sauce voaga, en: Tô with kapok flower sauce}
aliases: [sauce kapok, sauce kapokier]
summary:
  fr: Sauce très filante aux calices du kapokier rouge, cueillis en saison sèche, avec du mouton et du tô.
  en: A very stretchy sauce of red kapok calyces, gathered in the dry season, with mutton and tô.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: sometimes
keeps: 3
freezes: true
starch: {side: bf-to-de-sorgho, dish: {fr: Sauce voaga, en: Kapok flower sauce}, alternatives: [bf-to-de-mais, ml-to-de-mil]}
art: {vessel: calabash, plating: beside, base: ball beige, sauce: smooth brown, toppings: [chop, chilli]}
ingredients:
  - 50 g kapok_calyces
  - 600 g lamb | en morceaux | in pieces
  - 1 onion | haché | chopped
  - 2 tomato | hachées | chopped
  - 2 tbsp soumbala
  - 1 tbsp shea_butter
  - 1 pinch potash
  - 340 g sorghum_flour for_starch
  - 1.3 l water for_starch | pour le tô | for the tô
  - 1.1 l water | pour la sauce | for the sauce
  - salt
steps:
  - fr: Faites revenir le mouton et l’oignon 8 min dans le beurre de karité. Ajoutez les tomates, le soumbala, du sel et l’eau de la sauce ; cuisez 45 min à couvert, à feu doux.
    en: Fry the mutton and onion in the shea butter for 8 min. Add the tomatoes, locust beans, salt and the water for the sauce; cook, covered, on low for 45 min.
  - fr: Pilez les calices de kapokier et tamisez-les en poudre fine.
    en: Pound the kapok calyces and sift to a fine powder.
  - fr: Fouettez cette poudre dans la sauce avec la potasse et laissez-la gonfler 20 min à petit feu.
    en: Whisk the powder into the sauce with the potash and let it swell on low for 20 min.
  - fr: Pendant ce temps, délayez un tiers de la farine de sorgho dans l’eau du tô, froide, et portez à ébullition en remuant. Incorporez le reste de farine et battez 15 min à feu doux. Servez ce tô avec la sauce.
    en: Meanwhile, mix a third of the sorghum flour into the cold water for the tô and bring to the boil, stirring. Work in the rest of the flour and beat on low for 15 min. Serve this tô with the sauce.
    for_starch: true
