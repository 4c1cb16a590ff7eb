title: {fr: Salade de cœur de palmier, en: Palm heart salad}
aliases: [salade de chou palmiste]
summary:
  fr: Le cœur tendre du palmier en vinaigrette, une entrée fraîche des régions de plantations.
  en: The tender heart of the palm in vinaigrette, a cool starter from plantation country.
type: starter
servings: 4
minutes: 20
frequency: rare
keeps: 0
art: {vessel: bowl, plating: pool, base: salad, toppings: [cassava white, tomato, onion purple], finish: herbs}
ingredients:
  - 400 g palm_heart
  - 2 tomato
  - 1 shallot
  - 1 lime
  - 2 tbsp vegetable_oil
  - 6 sprig parsley
  - salt
steps:
  - fr: Rincez les cœurs de palmier et tranchez-les en biais ; coupez les tomates en fins quartiers.
    en: Rinse the palm hearts and slice on the diagonal; cut the tomatoes into thin wedges.
  - fr: Secouez dans un bocal l’huile, le jus de citron vert, l’échalote ciselée et du sel.
    en: Shake the oil, lime juice, finely chopped shallot and salt in a jar.
  - fr: Arrosez la salade, laissez-la 10 min au frais et parsemez de persil.
    en: Dress the salad, chill it for 10 min and scatter with parsley.
