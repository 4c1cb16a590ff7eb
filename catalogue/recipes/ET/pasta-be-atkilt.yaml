title: {fr: Macaronis aux légumes, en: Macaroni with vegetables}
aliases: [pasta be atkilt, mekoroni be atkilt]
summary:
  fr: Pâtes sautées au chou, à la carotte et au piment vert, proposées par les cafés les jours de jeûne.
  en: Pasta tossed with cabbage, carrot and green chilli, offered by cafés on fasting days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 2
art: {vessel: enamel, plating: crown, base: macaroni, toppings: [cabbage, carrot, chilli green]}
ingredients:
  - 340 g macaroni
  - 3 tbsp vegetable_oil
  - 1 onion | émincé | sliced
  - 2 carrot | en julienne | in matchsticks
  - 250 g cabbage | émincé | shredded
  - 150 g chard | émincées | shredded
  - 3 clove garlic | haché | chopped
  - 2 green_chilli optional | épépinés | deseeded
  - salt
steps:
  - fr: Plongez les macaronis 9 min dans l’eau bouillante salée et égouttez-les.
    en: Drop the macaroni into boiling salted water for 9 min and drain it.
  - fr: Pendant ce temps, faites sauter l’oignon et les carottes dans l’huile 5 min à feu vif.
    en: Meanwhile, stir-fry the onion and carrots in the oil over high heat for 5 min.
  - fr: Ajoutez le chou, les blettes, l’ail et du sel ; remuez 5 min, pour qu’ils tombent en gardant leur couleur.
    en: Add the cabbage, chard, garlic and salt; stir for 5 min so they wilt but keep their colour.
  - fr: Mêlez-y les macaronis et les piments verts en lanières et réchauffez 2 min.
    en: Mix in the macaroni and strips of green chilli and heat through for 2 min.
