title: {fr: Muthokoi, en: Muthokoi}
summary:
  fr: Maïs décortiqué mijoté avec des pois d’Angole, le plat emblématique du pays kamba.
  en: Hulled maize simmered with pigeon peas, the signature dish of Kamba country.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
frequency: regional
keeps: 3
freezes: true
advance:
  hours: 8
  fr: Lavez le maïs concassé et les pois d’Angole et laissez-les tremper.
  en: Wash the samp and pigeon peas and leave them to soak.
art: {vessel: calabash, plating: crown, base: beans cream, toppings: [beans tan, tomato]}
ingredients:
  - 260 g samp
  - 170 g pigeon_peas
  - 1.8 l water
  - 1 onion | haché | chopped
  - 2 tbsp vegetable_oil
  - 2 tomato | hachées | chopped
  - 1 green_pepper | en dés | diced
  - salt
steps:
  - fr: Égouttez le maïs concassé et les pois d’Angole et faites-les bouillir vivement 10 min dans l’eau.
    en: Drain the samp and pigeon peas and boil them briskly in the water for 10 min.
  - fr: Couvrez à demi et cuisez 1 h 20 à feu doux, jusqu’à ce qu’un grain s’écrase entre les doigts.
    en: Half cover and cook over low heat for 1 h 20, until a grain squashes between your fingers.
  - fr: Faites rissoler l’oignon dans l’huile, puis les tomates et le poivron vert, 8 min en tout.
    en: Fry the onion in the oil, then the tomatoes and green pepper, 8 min altogether.
  - fr: Mélangez aux grains, salez et remuez 10 min, jusqu’à ce que l’ensemble soit moelleux et sans jus.
    en: Mix with the grains, season and stir for 10 min, until moist but not soupy.
