title: {fr: Biriani de Mombasa, en: Mombasa biriani}
aliases: [Swahili biryani]
summary:
  fr: Chèvre confite aux oignons frits et au lait caillé, servie à part sur un riz bicolore le vendredi.
  en: Goat stewed with fried onions and soured milk, ladled over two-tone rice on Fridays.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 140
festive: true
frequency: regional
occasions: [friday, eid_fitr, eid_adha, ceremony]
keeps: 1
goes_with: [ke-kachumbari, tz-juisi-ya-ukwaju]
art: {vessel: enamel, plating: beside, base: rice yellow, sauce: onion brown orange, toppings: [meat, potato]}
ingredients:
  - 1.1 kg goat | en morceaux | in pieces
  - 300 ml soured_milk
  - 6 clove garlic | pilé | crushed
  - 30 g ginger | pilé | crushed
  - 4 tomato | mixées | blended
  - 6 red_onion | émincés fin | thinly sliced
  - 4 potato | pelées, en moitiés | peeled and halved
  - 500 ml vegetable_oil for_frying
  - 3 tbsp tomato_paste
  - 1.5 tbsp garam_masala
  - 480 g basmati_rice
  - 1 pinch saffron
  - salt
steps:
  - fr: Mettez la viande de chèvre en cocotte avec le lait caillé, l’ail, le gingembre, les tomates et du sel. Laissez cuire à couvert 1 h 20 à feu doux.
    en: Put the goat in a pot with the soured milk, garlic, ginger, tomatoes and salt. Cover over low heat for 1 h 20.
  - fr: Pendant ce temps, faites frire les oignons dans l’huile 15 min, jusqu’à ce qu’ils soient bruns et cassants, puis les pommes de terre 8 min par fournée.
    en: Meanwhile, deep-fry the onions in the oil for 15 min, until brown and brittle, then the potatoes for 8 min per batch.
  - fr: Émiettez les oignons dans la cocotte, ajoutez les pommes de terre, le concentré de tomate et le garam masala. Laissez épaissir 25 min.
    en: Crumble the onions into the pot and add the potatoes, tomato purée and garam masala. Let it thicken for 25 min.
  - fr: Faites bouillir le riz 8 min, égouttez-le, tachez-le du safran infusé dans un peu d’eau et étuvez-le 10 min à couvert.
    en: Boil the rice for 8 min, drain, streak with the saffron steeped in a little water and steam, covered, for 10 min.
  - fr: Étalez-le sur un plateau et versez la viande par-dessus, sans mélanger.
    en: Spread it on a platter and pour the meat over it, without mixing.
