/** A duel closes before its deadline once every participant, and enough of them, have scored. */
export default function shouldCloseEarly({ participantCount, scoreCount, expectedAthletes }) {
    return scoreCount >= participantCount && scoreCount >= expectedAthletes;
}
