title: {fr: Malakwang, en: Malakwang}
summary:
  fr: Feuilles acides liées à la pâte d’arachide et de sésame, le plat acholi que l’on mange avec des patates douces.
  en: Sour leaves bound with peanut and sesame paste, the Acholi dish eaten with sweet potatoes.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: regional
keeps: 2
freezes: true
starch: {side: rw-ibijumba, dish: {fr: Malakwang, en: Malakwang}, alternatives: [ug-kalo]}
art: {vessel: clay, plating: beside, base: tubers yellow, sauce: leafy khaki}
ingredients:
  - 1.1 kg sweet_potato for_starch
  - 350 g sorrel_leaves | de Guinée de préférence | roselle if possible
  - 4 tbsp peanut_paste
  - 2 tbsp tahini | à la place de l’odii, pâte de sésame grillé | in place of odii, roasted sesame paste
  - 400 ml water | chaude | hot
  - salt
steps:
  - fr: Épluchez les patates douces et cuisez-les entières 30 min à l’eau.
    en: Peel the sweet potatoes and boil them whole for 30 min.
    for_starch: true
  - fr: Faites bouillir les feuilles d’oseille 15 min et égouttez-les ; rincez-les si elles sont trop acides à votre goût.
    en: Boil the sorrel leaves for 15 min and drain; rinse them if they are too sour for you.
  - fr: Lissez la pâte d’arachide et le tahini avec l’eau, ajoutez les feuilles et du sel, et chauffez 3 min sans bouillir.
    en: Smooth the peanut butter and tahini with the water, add the leaves and salt, and warm for 3 min without boiling.
  - fr: Servez tiède, en y trempant des morceaux de patate douce.
    en: Serve warm, dipping in pieces of sweet potato.
    for_starch: true
