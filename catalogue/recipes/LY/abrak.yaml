title: {fr: Abrak, en: Abrak}
aliases: [brak, abraak, براك]
summary:
  fr: Petits rouleaux de blette au riz, à la viande et à l’aneth, présents sur tous les plateaux de fête.
  en: Little chard rolls of rice, meat and dill, found on every celebration platter.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
frequency: sometimes
occasions: [iftar, ceremony]
keeps: 1
freezes: true
art: {vessel: plate, plating: pile, toppings: [roll dark_green, lime yellow]}
ingredients:
  - 800 g chard | à grandes feuilles | large-leaved
  - 280 g short_grain_rice
  - 220 g minced_lamb
  - 1 onion | haché fin | finely chopped
  - 1 bunch parsley | haché | chopped
  - 0.5 bunch dill | haché | chopped
  - 3 tbsp tomato_paste
  - 2 tsp baharat | à défaut de hararat libyen | standing in for Libyan hararat
  - 3 tbsp olive_oil
  - 1 lemon
  - 550 ml water
  - 1.5 tsp salt
steps:
  - fr: Ébouillantez les feuilles de blette 1 min et coupez-les en carrés grands comme la main. Tapissez une cocotte de leurs côtes.
    en: Scald the chard leaves for 1 min and cut into hand-sized squares. Line a pot with their stalks.
  - fr: Mêlez le riz rincé, l’agneau haché, l’oignon, le persil, l’aneth, le concentré de tomate, le baharat, l’huile et le sel.
    en: Mix the rinsed rice, minced lamb, onion, parsley, dill, tomato purée, baharat, oil and salt.
  - fr: Roulez un peu de farce dans chaque feuille et serrez les rouleaux en couches dans la cocotte. Lestez-les d’une assiette.
    en: Roll a little filling in each leaf and pack the rolls in layers in the pot. Weigh them down with a plate.
  - fr: Ajoutez l’eau chaude et le jus du citron, couvrez et cuisez 45 min à feu doux, jusqu’à ce que le riz soit fondant.
    en: Add the hot water and lemon juice, cover and cook gently for 45 min, until the rice is soft.
