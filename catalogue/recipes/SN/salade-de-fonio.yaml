title: {fr: Salade de fonio à la mangue, en: Fonio and mango salad}
aliases: [taboulé de fonio]
summary:
  fr: Un taboulé de fonio de la cuisine dakaroise d’aujourd’hui, pour les repas de la saison des mangues.
  en: A fonio tabbouleh from present-day Dakar kitchens, for meals in the mango season.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: rare
keeps: 1
art: {vessel: bowl, plating: pool, base: couscous cream, toppings: [fruit_cubes orange, cucumber, tomato, mint]}
ingredients:
  - 280 g fonio | précuit | precooked
  - 520 ml water
  - 1 mango | mûre mais ferme | ripe but firm
  - 1 cucumber
  - 2 tomato
  - 1 red_onion
  - 1 bunch parsley
  - 0.5 bunch mint
  - 2 lemon
  - 4 tbsp olive_oil
  - salt
steps:
  - fr: Jetez le fonio dans l’eau bouillante salée, laissez-le cuire 2 min à couvert sur feu doux, puis gonfler 5 min hors du feu. Étalez-le sur un plateau 10 min.
    en: Tip the fonio into the boiling salted water, cook, covered, for 2 min on low heat, then leave to swell for 5 min off the heat. Spread on a tray for 10 min.
  - fr: Pendant ce temps, coupez en dés la mangue, le concombre, les tomates et l’oignon rouge et hachez le persil et la menthe.
    en: Meanwhile, dice the mango, cucumber, tomatoes and red onion and chop the parsley and mint.
  - fr: Frottez le fonio avec l’huile d’olive et le jus des citrons, puis ajoutez tout le reste.
    en: Rub the olive oil and lemon juice through the fonio, then add everything else.
