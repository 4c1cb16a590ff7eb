title: {fr: Pain aux sardines, en: Pan con sardinas}
summary:
  fr: "Le casse-croûte du matin, acheté à l’épicerie du coin : du pain frais et une boîte de sardines."
  en: The morning bite from the corner shop, fresh bread and a tin of sardines.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
keeps: 0
same_as: ci-pain-sardine
art: {vessel: board, plating: pile, toppings: [sandwich, tomato]}
ingredients:
  - 300 g baguette
  - 2 tin tinned_sardines
  - 1 tomato
  - 0.5 onion
  - 2 tbsp mayonnaise optional
steps:
  - fr: Ouvrez la baguette en portefeuille et passez la mayonnaise sur la mie.
    en: Open the baguette like a book and run the mayonnaise over the crumb.
  - fr: Rangez-y les sardines fendues, puis la tomate et l’oignon en tranches fines. Refermez et partagez.
    en: Arrange the split sardines inside, then the thinly sliced tomato and onion. Close and share out.
