title: {fr: Kammouniya soudanaise, en: Sudanese kammuniya}
aliases: [kamonia]
summary:
  fr: Tripes et foie en sauce d’oignons au cumin, cuisinés le jour où l’on tue le mouton.
  en: Tripe and liver in an onion and cumin sauce, cooked on the day a sheep is slaughtered.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 150
art: {vessel: pot, plating: pool, sauce: onion rust, toppings: [meat beige, lime]}
ingredients:
  - 600 g tripe | nettoyées, en lanières | cleaned, in strips
  - 200 g lamb_liver | en dés | diced
  - 4 onion | hachés | chopped
  - 3 tbsp tomato_paste
  - 5 clove garlic | pilées | crushed
  - 1 tbsp cumin
  - 2 tbsp vegetable_oil
  - 2 lime
  - 4 pita
  - salt
steps:
  - fr: Faites cuire les tripes 1 h 30 dans une grande eau et égouttez-les.
    en: Boil the tripe in plenty of water for 1 h 30 and drain it.
  - fr: Dorez les oignons 12 min dans l’huile, ajoutez tripes, concentré de tomate et sel, mouillez à fleur et laissez réduire 25 min.
    en: Brown the onions in the oil for 12 min, add the tripe, tomato purée and salt, barely cover with water and reduce for 25 min.
  - fr: Mettez le foie, l’ail et le cumin pour les 10 min finales.
    en: Put in the liver, garlic and cumin for the final 10 min.
  - fr: Servez brûlant, avec les citrons verts et le pain pita.
    en: Serve scalding, with the limes and pitta.
