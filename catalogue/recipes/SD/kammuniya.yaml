title: {fr: Kammouniya soudanaise, en: Sudanese kammuniya}
aliases: [kamonia, كمونية]
summary:
  fr: Tripes et foie en sauce d’oignons au cumin, cuisinés le jour où l’on tue le mouton.
  en: Tripe and liver in an onion and cumin sauce, cooked on the day a sheep is slaughtered.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 150
frequency: sometimes
occasions: [eid_adha]
keeps: 2
freezes: true
starch: {side: eg-pain-baladi, dish: {fr: Kammouniya soudanaise, en: Sudanese kammuniya}, alternatives: [sd-kisra, sd-gurasa]}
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
  - 4 pita for_starch
  - salt
steps:
  - fr: Faites cuire les tripes 1 h 30 à grande eau et égouttez-les.
    en: Boil the tripe in plenty of water for 1 h 30 and drain it.
  - fr: Dorez les oignons 12 min dans l’huile, ajoutez les tripes, le concentré de tomate et du sel, mouillez à fleur et laissez réduire 25 min.
    en: Brown the onions in the oil for 12 min, add the tripe, tomato purée and salt, barely cover with water and reduce for 25 min.
  - fr: Ajoutez le foie, l’ail et le cumin et cuisez encore 10 min, jusqu’à ce que le foie ne soit plus rosé.
    en: Add the liver, garlic and cumin and cook for 10 min more, until the liver is no longer pink.
  - fr: Servez brûlant, avec les citrons verts.
    en: Serve scalding, with the limes.
  - fr: Servez avec le pain pita.
    en: Serve with the pitta.
    for_starch: true
