title: {fr: Choroko za nazi, en: Choroko za nazi}
aliases: [mchuzi wa choroko, pojo]
summary:
  fr: Haricots mungo fondus dans le lait de coco, un dîner sans viande qui se passe de trempage.
  en: Mung beans melted into coconut milk, a meatless dinner that needs no soaking.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
keeps: 3
freezes: true
starch: {side: tz-wali-mweupe, dish: {fr: Choroko za nazi, en: Choroko za nazi}, alternatives: [ke-chapati-nature, ke-ugali]}
art: {vessel: clay, plating: beside, base: rice, sauce: beans khaki cream}
ingredients:
  - 220 g mung_beans
  - 900 ml water
  - 1 onion | émincé | sliced
  - 1 tomato | râpée | grated
  - 2 clove garlic | pilé | crushed
  - 0.5 tsp turmeric
  - 1 green_chilli optional
  - 250 ml coconut_milk
  - 300 g rice for_starch
  - salt
steps:
  - fr: Lavez les haricots mungo et cuisez-les 35 min dans l’eau, à bons bouillons, jusqu’à ce que la plupart aient éclaté.
    en: Wash the mung beans and cook them in the water at a good boil for 35 min, until most have burst.
  - fr: Sans rien faire revenir, ajoutez l’oignon, la tomate, l’ail, le curcuma, le piment entier et du sel. Couvrez pour 10 min.
    en: With no frying, add the onion, tomato, garlic, turmeric, whole chilli and salt. Cover for 10 min.
  - fr: Pendant ce temps, faites cuire le riz dans une casserole bien fermée, 18 min à feu doux, avec le double de son volume d’eau salée.
    en: Meanwhile, cook the rice in a tightly closed pan, 18 min on low heat, with twice as much salted water.
    for_starch: true
  - fr: Versez le lait de coco sur les haricots et tournez 7 min à feu doux, jusqu’à ce que la sauce soit onctueuse. Retirez le piment.
    en: Pour the coconut milk over the beans and stir for 7 min on low heat, until the sauce is velvety. Take out the chilli.
