title: {fr: Shahan ful, en: Shahan ful}
summary:
  fr: Fèves pilées sous des crudités et du yaourt, le petit-déjeuner de Keren et des basses terres.
  en: Pounded fava beans under raw vegetables and yoghurt, the breakfast of Keren and the lowlands.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 20
frequency: everyday
occasions: [suhoor, iftar]
keeps: 2
goes_with: [et-shai]
starch: {side: et-dabo, dish: {fr: Shahan ful, en: Shahan ful}, alternatives: [eg-pain-baladi]}
art: {vessel: enamel, plating: pool, sauce: beans brown, toppings: [tomato, onion, chilli green, butter white]}
ingredients:
  - 2 tin tinned_fava_beans
  - 1 tsp cumin
  - 1 lemon
  - 2 tomato
  - 3 spring_onion
  - 1 green_chilli optional
  - 120 g yoghurt optional
  - 1.5 tbsp olive_oil
  - 1 tsp berbere optional
  - 4 bread_roll for_starch
  - salt
steps:
  - fr: Réchauffez les fèves 10 min avec la moitié de leur jus, puis pilez-les avec le fond d’un verre.
    en: Heat the fava beans with half their liquid for 10 min, then pound them with the base of a glass.
  - fr: Assaisonnez de cumin, de sel et du jus du citron, et étalez dans des assiettes creuses.
    en: Season with the cumin, salt and lemon juice, and spread in shallow bowls.
  - fr: Rangez dessus, en petits tas, les tomates, les oignons verts et le piment vert hachés, ainsi que le yaourt.
    en: Arrange the chopped tomatoes, spring onions and green chilli on top in little heaps, along with the yoghurt.
  - fr: Terminez par l’huile d’olive et le berbéré.
    en: Finish with the olive oil and berbere.
  - fr: Saucez avec les petits pains.
    en: Scoop up the beans with the bread rolls.
    for_starch: true
