title: {fr: Tô sauce voaga, en: Tô with kapok flower sauce}
aliases: [sauce kapok, sauce kapokier]
summary:
  fr: Sauce très filante aux calices séchés du kapokier rouge et au mouton, pour les grandes occasions de saison sèche.
  en: A very stretchy sauce of dried red kapok calyces and mutton, for big dry-season occasions.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
festive: true
art: {vessel: calabash, plating: beside, base: ball beige, sauce: smooth brown, toppings: [chop, chilli]}
ingredients:
  - 50 g kapok_calyces
  - 600 g lamb | en morceaux | in pieces
  - 1 onion | haché | chopped
  - 2 tomato | hachées | chopped
  - 2 tbsp soumbala
  - 1 tbsp shea_butter
  - 1 pinch potash
  - 340 g sorghum_flour
  - 2.4 l water
  - salt
steps:
  - fr: Faites revenir le mouton et l’oignon 8 min dans le beurre de karité. Ajoutez tomates, soumbala, sel et un peu moins de la moitié de l’eau ; cuisez 45 min.
    en: Fry the lamb and onion in the shea butter for 8 min. Add the tomatoes, locust beans, salt and just under half the water; cook for 45 min.
  - fr: Pilez les calices de kapokier et tamisez-les en poudre fine.
    en: Pound the kapok calyces and sift to a fine powder.
  - fr: Fouettez cette poudre dans la sauce avec la potasse et laissez-la gonfler 20 min à petit feu.
    en: Whisk the powder into the sauce with the potash and let it swell on low for 20 min.
  - fr: Pendant ce temps, versez peu à peu la farine de sorgho dans le reste d’eau frémissante et écrasez-la 18 min contre la paroi. Servez ce tô bien ferme sous la sauce.
    en: Meanwhile, gradually add the sorghum flour to the remaining simmering water and press it against the pot for 18 min. Serve this tô firm, under the sauce.
