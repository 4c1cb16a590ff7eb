title: {fr: Ugali mayai, en: Ugali mayai}
summary:
  fr: Œufs brouillés à la tomate et ugali, le dîner proverbial des étudiants et des célibataires.
  en: Tomato-scrambled eggs with ugali, the proverbial supper of students and bachelors.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: everyday
keeps: 0
goes_with: [ke-terere]
starch: {side: ke-ugali, dish: {fr: Œufs brouillés à la tomate, en: Tomato-scrambled eggs}, alternatives: [ke-chapati-nature, tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball, sauce: minced gold, toppings: [tomato], finish: herbs}
ingredients:
  - 800 ml water for_starch | pour l’ugali | for the ugali
  - 320 g maize_flour for_starch
  - 1 red_onion | haché | chopped
  - 1.5 tbsp vegetable_oil
  - 3 tomato | en dés | diced
  - 8 egg
  - 2 tbsp fresh_coriander
  - salt
steps:
  - fr: Commencez par l’ugali, en battant la farine de maïs dans l’eau bouillante ; laissez-le ensuite 12 min sous couvercle, à petit feu.
    en: Begin with the ugali, beating the maize flour into the boiling water; then leave it under a lid on low heat for 12 min.
    for_starch: true
  - fr: Dorez l’oignon dans l’huile et réduisez-y les tomates en pâte, 7 min en tout.
    en: Brown the onion in the oil and cook the tomatoes in it to a paste, 7 min in all.
  - fr: Cassez les œufs par-dessus, salez et remuez 3 min, jusqu’à ce qu’ils soient pris mais juteux.
    en: Break the eggs over it, season and stir for 3 min, until set but juicy.
  - fr: Ajoutez la coriandre hors du feu.
    en: Stir in the coriander off the heat.
