title: {fr: Huîtres grillées, en: Fire-roasted oysters}
aliases: [yokhoss grillées]
summary:
  fr: Huîtres ouvertes sur le feu et trempées dans un jus pimenté, comme au bord des bolongs.
  en: Oysters opened over the fire and dipped in a hot lime juice, as on the banks of the creeks.
type: starter
servings: 4
minutes: 25
frequency: regional
keeps: 0
art: {vessel: board, plating: pile, sauce: clear yellow, toppings: [mussel grey, lime, chilli]}
ingredients:
  - 24 oysters | fermées | tightly closed
  - 3 lime
  - 0.5 onion | haché très fin | very finely chopped
  - 1 bird_chilli optional | haché | chopped
  - 2 pinch black_pepper
steps:
  - fr: Mélangez le jus des citrons verts, l’oignon, le piment et le poivre.
    en: Mix the lime juice, onion, chilli and pepper.
  - fr: Brossez les huîtres et posez-les, côté creux dessous, sur des braises vives. Attendez 6 min qu’elles bâillent, puis laissez-les bouillonner 4 min.
    en: Scrub the oysters and set them cupped side down over hot embers. Wait 6 min for them to gape, then let them bubble for 4 min.
  - fr: Jetez celles qui restent fermées. Ouvrez les autres au couteau, la main protégée par un gant de cuisine, et arrosez-les de sauce.
    en: Throw out any that stay closed. Open the rest with a knife, holding them in an oven glove, and spoon on the sauce.
