title: {fr: Rfissa, en: Rfissa}
aliases: [trid, rfissa medhoussa, رفيسة, ثريد]
summary:
  fr: Galettes déchirées sous un poulet aux lentilles et au fenugrec, préparées pour fêter une naissance.
  en: Torn flatbreads under chicken with lentils and fenugreek, cooked to celebrate a birth.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 120
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 2
goes_with: [ma-the-menthe]
advance:
  hours: 8
  fr: Faites tremper les graines de fenugrec, puis rincez-les pour adoucir leur amertume.
  en: Soak the fenugreek seeds, then rinse them to soften their bitterness.
art: {vessel: clay, plating: crown, base: noodles gold, toppings: [whole_chicken, beans brown, onion]}
ingredients:
  - 1.4 kg chicken | en quartiers | quartered
  - 5 onion | émincés | sliced
  - 120 g lentils
  - 2 tbsp fenugreek | en graines | seeds
  - 1 tbsp ras_el_hanout
  - 2 tsp ground_ginger
  - 1 tsp turmeric
  - 1 tsp black_pepper
  - 2 pinch saffron
  - 1 bunch fresh_coriander | hachée | chopped
  - 1 tbsp smen
  - 5 tbsp vegetable_oil
  - 300 g wheat_flour
  - 150 g fine_semolina
  - 1.3 l water | pour le bouillon | for the broth
  - 1.5 tsp salt | pour le bouillon | for the broth
  - 1 tsp salt | pour la pâte | for the dough
steps:
  - fr: Faites revenir 15 min le poulet et les oignons dans un tiers de l’huile avec le ras el-hanout, le gingembre, le curcuma, le poivre, le safran et du sel.
    en: Fry the chicken and onions for 15 min in a third of the oil with the ras el hanout, ginger, turmeric, pepper, saffron and salt.
  - fr: Ajoutez l’eau, les lentilles, le fenugrec et la coriandre. Laissez mijoter 1 h à couvert, jusqu’à ce que le jus du poulet soit clair ; le bouillon doit rester abondant.
    en: Add the water, lentils, fenugreek and coriander. Simmer, covered, for 1 h, until the chicken juices run clear; there should still be plenty of broth.
  - fr: Pendant ce temps, pétrissez 10 min la farine et la semoule avec du sel et un peu plus de la moitié de leur poids d’eau tiède, pour une pâte très souple. Formez des boules grosses comme un œuf, huilez-les et laissez reposer 20 min.
    en: Meanwhile, knead the flour and semolina for 10 min with salt and a little over half their weight of warm water, to make a very supple dough. Shape egg-sized balls, oil them and rest for 20 min.
  - fr: Étirez chaque boule à la main huilée jusqu’à la transparence, pliez-la en carré et cuisez-la 2 min par face dans une poêle chaude. Déchirez en lanières.
    en: Stretch each ball with oiled hands until see-through, fold into a square and cook in a hot pan for 2 min a side. Tear into strips.
  - fr: Réchauffez les lanières 10 min à la vapeur et étalez-les dans un plat. Fondez le smen dans le bouillon, arrosez-les largement et couvrez du poulet et des lentilles.
    en: Steam the strips for 10 min and spread them in a dish. Melt the smen into the broth, drench them with it and top with the chicken and lentils.
