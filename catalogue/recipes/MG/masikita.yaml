title: {fr: Masikita, en: Masikita}
aliases: [mosakiky, brochettes de zébu]
summary:
  fr: Minuscules brochettes de zébu attendries à la papaye, mangées par dizaines à la tombée du jour.
  en: Tiny zebu skewers tenderised with papaya, eaten by the dozen at nightfall.
type: starter
servings: 4
minutes: 70
frequency: sometimes
keeps: 1
goes_with: [mg-lasary-manga, mg-lasary-karaoty]
art: {vessel: enamel, plating: pile, toppings: [skewer brown, lime]}
ingredients:
  - 500 g beef_steak | avec son gras | with its fat
  - 50 g green_papaya
  - 3 clove garlic
  - 15 g ginger
  - 1 tbsp soy_sauce
  - 1 tbsp vegetable_oil
steps:
  - fr: Coupez le bœuf et son gras en dés pas plus gros que le bout du doigt.
    en: Cut the beef steak and its fat into dice no bigger than a fingertip.
  - fr: Râpez la papaye verte, l’ail et le gingembre, ajoutez la sauce soja et l’huile et laissez-y la viande 45 min.
    en: Grate the green papaya, garlic and ginger, add the soy sauce and oil and leave the meat in this for 45 min.
  - fr: Garnissez la pointe de petites piques, un dé de gras au milieu du maigre.
    en: Load the tips of short sticks, one piece of fat amid the lean.
  - fr: Saisissez 5 min tout près des braises, en éventant et en tournant.
    en: Sear very close to the coals for 5 min, fanning and turning.
