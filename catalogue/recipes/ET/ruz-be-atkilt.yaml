title: {fr: Ruz be atkilt, en: Ruz be atkilt}
aliases: [riz aux légumes éthiopien]
summary:
  fr: Riz jaune aux petits légumes, l’autre choix des menus de jeûne quand on veut changer de l’injera.
  en: Yellow rice with diced vegetables, the fasting menu’s change from injera.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 1
art: {vessel: plate, plating: crown, base: rice yellow, toppings: [carrot, green_beans, chilli green]}
ingredients:
  - 1 red_onion | haché | chopped
  - 2 carrot | en petits dés | finely diced
  - 200 g green_beans | en tronçons | cut short
  - 3 tbsp vegetable_oil
  - 3 clove garlic | pilé | crushed
  - 1 tsp turmeric
  - 320 g rice
  - 650 ml water
  - 2 green_chilli optional
  - salt
steps:
  - fr: Faites suer l’oignon, les carottes et les haricots verts dans l’huile pendant 6 min.
    en: Sweat the onion, carrots and green beans in the oil for 6 min.
  - fr: Ajoutez l’ail, le curcuma et le riz lavé, et tournez jusqu’à ce que chaque grain soit jaune.
    en: Add the garlic, turmeric and washed rice, and stir until every grain is yellow.
  - fr: Versez l’eau, salez, posez les piments verts entiers dessus et laissez cuire à couvert 16 min à tout petit feu.
    en: Pour in the water, season, lay the whole green chillies on top and cover over very low heat for 16 min.
  - fr: Attendez 5 min avant de soulever le couvercle et d’aérer les grains.
    en: Wait 5 min before lifting the lid and loosening the grains.
