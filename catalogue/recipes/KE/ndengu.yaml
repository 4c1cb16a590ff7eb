title: {fr: Ndengu, en: Ndengu}
aliases: [pojo, green grams]
summary:
  fr: Haricots mungo en sauce, un dîner de semaine que l’on ramasse avec un chapati.
  en: Stewed mung beans, a weeknight dinner scooped up with a chapati.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
keeps: 3
freezes: true
starch: {side: ke-chapati-nature, dish: {fr: Ndengu, en: Ndengu}, alternatives: [tz-wali-mweupe]}
art: {vessel: plate, plating: beside, base: chapati, sauce: beans khaki, toppings: [carrot], finish: herbs}
ingredients:
  - 220 g mung_beans
  - 1 l water
  - 1 onion | haché | chopped
  - 2 clove garlic | pilé | crushed
  - 1.5 tbsp vegetable_oil
  - 2 tomato | râpées | grated
  - 1 carrot | en petits dés | finely diced
  - 1 tsp curry_powder
  - 4 chapati for_starch
  - salt
steps:
  - fr: Triez les haricots mungo et faites-les bouillir dans l’eau, 10 min à feu vif puis 30 min à feu doux, jusqu’à ce qu’ils s’ouvrent.
    en: Pick over the mung beans and boil them in the water, hard for 10 min then gently for 30 min, until they split.
  - fr: Pendant ce temps, faites blondir l’oignon et l’ail dans l’huile, puis cuisez-y les tomates, la carotte et le curry 8 min.
    en: Meanwhile, lightly brown the onion and garlic in the oil, then cook the tomatoes, carrot and curry powder in it for 8 min.
  - fr: Versez les haricots dans cette sauce, salez et laissez épaissir 10 min à petit feu.
    en: Tip the beans into this sauce, season and let it thicken over low heat for 10 min.
  - fr: Réchauffez les chapatis à la poêle et pliez-les en quatre au bord des assiettes.
    en: Warm the chapatis in a pan and fold them in quarters on the rim of the plates.
    for_starch: true
