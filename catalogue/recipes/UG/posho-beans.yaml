title: {fr: Posho et haricots, en: Posho and beans}
aliases: [kawunga, posho]
summary:
  fr: Bloc de maïs blanc et haricots en sauce claire, le déjeuner de tous les internats du pays.
  en: A block of white maize meal with beans in thin gravy, lunch at every boarding school in the land.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: everyday
keeps: 3
freezes: true
goes_with: [ke-terere]
starch: {side: ug-posho, dish: {fr: Haricots en sauce, en: Bean stew}, alternatives: [tz-wali-mweupe, ug-matooke-nature, rw-ibijumba]}
advance:
  hours: 8
  fr: Écartez les haricots rouges abîmés et faites tremper les autres.
  en: Pick out any damaged kidney beans and soak the rest.
art: {vessel: clay, plating: beside, base: ball, sauce: beans brown, toppings: [aubergine cream]}
ingredients:
  - 220 g kidney_beans
  - 1 onion | haché | chopped
  - 1.5 tbsp vegetable_oil
  - 2 tomato | hachées | chopped
  - 2 african_aubergine | en dés | diced
  - 750 ml water for_starch | pour le posho | for the posho
  - 290 g maize_flour for_starch
  - salt
steps:
  - fr: Couvrez largement d’eau fraîche les haricots égouttés. Comptez 10 min à gros bouillons, puis 55 min à feu doux.
    en: Cover the drained beans well with fresh water. Allow 10 min at a hard boil, then 55 min over low heat.
  - fr: Faites roussir l’oignon dans l’huile, ajoutez les tomates et les aubergines africaines, puis les haricots et leur jus. Salez et laissez 20 min.
    en: Brown the onion in the oil, add the tomatoes and African aubergines, then the beans and their liquid. Season and leave for 20 min.
  - fr: Pendant ce temps, versez peu à peu la farine de maïs dans l’eau bouillante et malaxez 15 min, jusqu’à obtenir un posho très ferme.
    en: Meanwhile, gradually pour the maize flour into the boiling water and work it for 15 min, to a very firm posho.
    for_starch: true
  - fr: Découpez-le en blocs avec le bord d’une assiette et nappez de haricots.
    en: Cut it into blocks with the edge of a plate and ladle the beans over.
    for_starch: true
